.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: currentColor;
  vertical-align: -0.22em;
}
.quiet {
  color: var(--quiet);
  font-size: 14px;
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(220px, 100%), 1fr));
  gap: 16px;
}
.columns.wide {
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.nowrap {
  white-space: nowrap;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 2px var(--shadow);
}
.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 20px;
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
.strip {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 8px;
}
.person {
  display: flex;
  align-items: center;
  gap: 12px;
}
.person > span:last-child {
  min-width: 0;
  overflow-wrap: anywhere;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--stone);
  font-weight: 600;
  object-fit: cover;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  border-bottom: 1px solid var(--divider);
}
.tabs a {
  margin-bottom: -1px;
  padding: 12px 16px;
  border-bottom: 2px solid transparent;
  color: var(--quiet);
  font-weight: 400;
  text-decoration: none;
}
.tabs a[aria-current] {
  border-color: var(--primary);
  color: var(--primary);
  font-weight: 600;
}

.facts {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 8px 16px;
  margin: 0;
}
.facts dt {
  color: var(--quiet);
}
.facts dd {
  margin: 0;
}
.prose {
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 16px;
  text-align: center;
}
.empty > span {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  border-radius: 50%;
  font-size: 34px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field label {
  font-size: 14px;
  font-weight: 600;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--inputBorder);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.field textarea {
  resize: vertical;
}
.field [aria-invalid='true'] {
  border: 2px solid var(--error);
}
.field-error {
  color: var(--error);
  font-size: 14px;
}
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.check input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 20px;
  border: 1px solid var(--primary);
  border-radius: 8px;
  background: var(--primary);
  color: var(--onDark);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.94);
}
.button.outlined {
  background: var(--card);
  color: var(--primary);
}
.button.plain {
  padding: 0 8px;
  border-color: transparent;
  background: none;
  color: var(--primary);
}
.button.danger {
  border-color: var(--error);
  background: var(--card);
  color: var(--error);
}
