/* main.tsx defines the colour variables from the app's dark theme. */

@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2') format('woff2');
}

@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2') format('woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  height: 100%;
}

body {
  height: 100%;
  background: var(--backgroundGrouped);
  color: var(--text);
  font:
    1rem/1.4 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2,
strong {
  font-weight: 600;
}

ul {
  list-style: none;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

button:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.icon,
.spinner {
  display: block;
  flex: none;
  width: var(--icon-size, 24px);
  height: var(--icon-size, 24px);
}

.icon svg {
  display: block;
  width: 100%;
  height: 100%;
  fill: currentColor;
}

.spinner {
  border: calc(var(--icon-size, 24px) / 11) solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 0.9s linear infinite;
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}

.avatar {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: var(--avatar-size);
  height: var(--avatar-size);
  overflow: hidden;
  border-radius: 50%;
  font-size: calc(var(--avatar-size) * 0.38);
  font-weight: 600;
  line-height: 1;
  white-space: nowrap;
}

.avatar img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.buttons {
  display: grid;
  flex: none;
  gap: 8px;
}

.button {
  min-height: 50px;
  padding: 8px 16px;
  border-radius: 12px;
  background: var(--field);
  font-weight: 600;
}

.button.filled {
  background: var(--accent);
  color: var(--onAccent);
}

.button.danger {
  background: var(--danger);
  color: var(--onDanger);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
}

.message-view {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  min-height: 100%;
  margin: auto;
  padding: 16px;
}

.message {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 8px;
  padding: 16px;
  text-align: center;
}

.message-icon {
  --icon-size: 40px;
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin-bottom: 12px;
  border-radius: 50%;
  background: var(--accentContainer);
  color: var(--accent);
}

.message h1 {
  font-size: 1.375rem;
  line-height: 1.27;
  letter-spacing: -0.3px;
}

.message p {
  color: var(--textSecondary);
}
