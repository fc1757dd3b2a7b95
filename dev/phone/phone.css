:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* A small phone has a low status bar and a hardware home button. */
@media (max-height: 600px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A native multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that the safe-area provider measures. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.font-scaled [data-font-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

/* The blend mode keeps the white bars visible on any background. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.65);
  font: min(16px, var(--inset-top) * 0.6) 'PretendardStd-SemiBold';
}

/* Generated content is not matched by the tests' text queries. */
.status-bar::before {
  content: attr(data-time);
}

.status-bar svg {
  height: 0.8em;
  fill: currentColor;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
