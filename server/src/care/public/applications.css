.application,
.application > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.application h3 {
  margin: 0;
  font-size: 14px;
  font-weight: 600;
}
.application-photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(160px, 45%), 1fr));
  gap: 8px;
}
.application-photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 8px;
  background: var(--stone);
  object-fit: cover;
}
.application-text {
  padding: 12px;
  border-radius: 8px;
}

@media (min-width: 1100px) {
  .application {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
}
