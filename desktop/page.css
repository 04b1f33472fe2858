/* These repeat src/component/theme/colors.ts, so that the page has its colours before any script runs. */
:root {
  --background: #f5f4f0;
  --border: #e4e2db;
  --text: #17212b;
  --accent: #0b5c78;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f151b;
    --border: #2a343f;
    --text: #edf1f4;
    --accent: #6cc4e2;
  }
}

@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

html {
  color-scheme: light dark;
  background: var(--background);
  color: var(--text);
  accent-color: var(--accent);
  caret-color: var(--accent);
  font-family: Inter-Regular, sans-serif;
  font-synthesis: none;
  scrollbar-width: thin;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The ring is inset, so it follows the control's radius and no card or scroll view clips it. */
:where(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* The inner line keeps the ring visible on a control that is filled with the accent colour. */
:focus-visible:not(input, textarea, select, [tabindex='-1']) {
  box-shadow: inset 0 0 0 4px var(--background);
}

/* A title or a sheet takes the focus only as the starting point for Tab and for screen readers. */
[tabindex='-1']:focus-visible {
  outline: none;
}

/* A mid grey shows on light, dark and filled controls alike. */
@media (hover: hover) {
  :is([role='button'], [role='radio'], [role='tab'], [role='checkbox']):not([aria-disabled='true']):hover {
    background-image: linear-gradient(rgb(133 142 152 / 16%) 0 0);
  }
}
