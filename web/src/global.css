/* The --color-* properties come from @locumfolio/theme, through config/createHtmlTagsPlugin.ts. */

@font-face {
  font-family: 'DMSans-Regular';
  src: url('../../mobile/assets/fonts/DMSans-Regular.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'DMSans-Medium';
  src: url('../../mobile/assets/fonts/DMSans-Medium.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'DMSans-SemiBold';
  src: url('../../mobile/assets/fonts/DMSans-SemiBold.ttf') format('truetype');
  font-display: swap;
}

@font-face {
  font-family: 'DMSans-Bold';
  src: url('../../mobile/assets/fonts/DMSans-Bold.ttf') format('truetype');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--color-background);
  color: var(--color-text);
  font-family: 'DMSans-Regular', system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: thin;
}

/*
 * Text fields draw their own focus state, and a container that takes focus programmatically needs none.
 * :where() removes the specificity, so a component can move the ring.
 */
:where(:focus-visible:not(input, textarea, [tabindex='-1'])) {
  outline: 2px solid var(--color-focus);
  outline-offset: 2px;
  /* Only a control without a radius of its own gets this one, which fits the corners of a card. */
  border-radius: 20px;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 24px;
  padding: 24px;
  background: var(--color-background);
  text-align: center;
}

#splash img {
  border-radius: 20px;
}
