/* The overview, ticket, search and booking pages. */
.emergency-banner {
  position: sticky;
  top: 8px;
  z-index: 1;
}
/* Out of the flow instead of hidden, because a hidden live region is not announced. */
.emergency-banner:empty {
  position: absolute;
}
.emergency-banner a {
  background: var(--error);
  color: var(--onDark);
  text-decoration: none;
}
.emergency-banner span {
  flex: 1;
}
.card.emergency {
  border: 2px solid var(--error);
  overflow: hidden;
}
.card.emergency > h2 {
  margin: -16px -16px 4px;
  padding: 10px 16px 12px;
  background: var(--error);
  color: var(--onDark);
}
.urgent-row a {
  color: var(--error);
}

.count-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
}
.count-tiles a {
  flex-flow: row wrap;
  align-content: start;
  align-items: center;
  gap: 8px 12px;
  color: var(--text);
  font-weight: 400;
  text-decoration: none;
}
.count-tiles a:hover {
  box-shadow: 0 0 0 2px var(--primary);
}
.count-tiles strong {
  font-size: 26px;
}
.count-tiles .quiet {
  width: 100%;
}
.icon-badge {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  font-size: 20px;
}

.excerpt {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow: hidden;
}
.phone {
  display: inline-block;
  font-weight: 400;
  line-height: 24px;
  text-decoration: none;
  white-space: nowrap;
}
.card.search-form {
  flex-flow: row wrap;
  align-items: end;
}
.search-form .field {
  flex: 100 1 240px;
}
.search-form .button {
  flex: 1;
  min-height: 48px;
  margin-bottom: 4px;
}

.disclosure {
  border: 1px solid var(--divider);
  border-radius: 8px;
}
.disclosure summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 0 12px;
  border-radius: 8px;
  color: var(--primary);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
.disclosure summary span {
  flex: 1;
}
.disclosure[open] summary .icon:last-child {
  rotate: 180deg;
}
.disclosure form {
  max-width: 560px;
  padding: 0 12px 16px;
}

.timeline {
  margin: 0;
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  padding: 0 0 12px 24px;
}
.timeline li::before,
.timeline li::after {
  content: '';
  position: absolute;
  top: 7px;
}
.timeline li:not(:last-child)::before {
  left: 4px;
  width: 2px;
  height: 100%;
  background: var(--stone);
}
.timeline li::after {
  left: 0;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--primary);
}
.route {
  width: 100%;
  height: 200px;
  padding: 20px;
  border-radius: 8px;
  background: var(--green);
  overflow: visible;
}
.route path {
  fill: none;
  stroke: var(--primary);
  stroke-width: 4px;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
