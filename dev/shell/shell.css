:root {
  --accent: #007a74;
  --divider: #e6e8eb;
  --text-secondary: #5c636e;
}

body {
  margin: 0;
  background: #e9ebee;
  color: #15181c;
  font:
    14px/20px 'PretendardStd-Regular',
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 48px;
  padding: 20px;
}

.phone {
  flex: none;
  border: 10px solid #15181c;
  border-radius: 54px;
  box-shadow: 0 24px 60px rgb(21 24 28 / 22%);
}

.phone.small {
  border-radius: 20px;
}

aside {
  display: grid;
  grid-template-columns: 260px 260px;
  gap: 16px;
  margin-top: 24px;
}

header {
  grid-column: 1 / -1;
}

h1 {
  margin: 0;
  font:
    26px/32px 'PretendardStd-Bold',
    sans-serif;
}

h2 {
  margin: 0;
  padding: 14px 16px 6px;
  color: var(--text-secondary);
  font:
    13px/17px 'PretendardStd-SemiBold',
    sans-serif;
}

p {
  margin: 4px 0;
  color: var(--text-secondary);
}

p[role='alert'] {
  color: #c4243b;
}

section {
  overflow: hidden;
  padding-bottom: 6px;
  border-radius: 16px;
  background: white;
}

section p,
details {
  margin: 0;
  padding: 8px 16px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  width: 100%;
  min-height: 40px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

.row:hover {
  background: #f3f4f6;
}

.tag {
  padding: 0 7px;
  border-radius: 6px;
  background: #dff6f3;
  color: #005a55;
  font-size: 12px;
  text-transform: capitalize;
}

[role='switch'] {
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, white 8.5px, transparent 9.5px) left / 22px no-repeat #b9bec6;
  transition: background 120ms;
  appearance: none;
  cursor: inherit;
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.accounts {
  grid-row: span 2;
}

.mailbox {
  grid-column: 1 / -1;
  max-height: 260px;
  overflow-y: auto;
}

details + details {
  border-top: 1px solid var(--divider);
}

summary {
  cursor: pointer;
}

summary small {
  margin-left: 8px;
  color: var(--text-secondary);
}

pre {
  margin: 8px 0 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@media (max-width: 1050px) {
  aside {
    grid-template-columns: 280px;
  }
}
