@font-face {
  font-family: Jost;
  font-weight: 400;
  src: url(jost-400.woff2);
}
@font-face {
  font-family: Jost;
  font-weight: 600;
  src: url(jost-600.woff2);
}
@font-face {
  font-family: Playfair;
  font-weight: 600;
  src: url(playfair-600.woff2);
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--bannerEnd);
  outline-offset: 2px;
}
/* Keeps a focused control clear of the sticky emergency banner. */
html {
  scroll-padding-top: 72px;
}
body {
  margin: 0;
  min-height: 100vh;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.45 Jost,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font:
    600 26px/1.25 Playfair,
    serif;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 18px;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 3px;
}

.skip {
  position: absolute;
  top: -100px;
  left: 8px;
  z-index: 1;
  padding: 12px;
  background: var(--card);
}
.skip:focus {
  top: 8px;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--primary);
  font:
    600 24px Playfair,
    serif;
  text-decoration: none;
}
.sidebar {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
  padding: 8px 16px 12px;
  background: var(--card);
  border-bottom: 1px solid var(--divider);
}
.sidebar nav {
  display: grid;
  grid-area: 2 / 1 / auto / -1;
  gap: 4px;
}
.sidebar nav a {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 0 12px;
  border-radius: 8px;
  color: var(--text);
  font-weight: 400;
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--page);
}
.sidebar nav .icon {
  color: var(--primary);
  font-size: 20px;
}
.sidebar nav a[aria-current] {
  background: var(--primary);
  color: var(--onDark);
  font-weight: 600;
}
.sidebar nav a[aria-current] .icon {
  color: inherit;
}
.sidebar form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  overflow-wrap: anywhere;
}
.count {
  margin-left: auto;
  min-width: 24px;
  padding: 0 7px;
  border-radius: 20px;
  background: var(--stone);
  color: var(--text);
  font-size: 14px;
  font-weight: 600;
  line-height: 24px;
  text-align: center;
}
.count.urgent {
  background: var(--error);
  color: var(--onDark);
}
main {
  container-type: inline-size;
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  min-width: 0;
  max-width: 1080px;
  margin: 0 auto;
  padding: 24px 16px;
}
main.alone {
  max-width: 440px;
  padding-top: 12vh;
}

@media (width < 900px) {
  .sidebar > .strip,
  .sidebar form .quiet {
    display: none;
  }
  .sidebar nav {
    grid-template-columns: repeat(auto-fit, minmax(min(22%, 84px), 1fr));
  }
  .sidebar nav a {
    flex-direction: column;
    gap: 0;
    padding: 6px 0;
    font-size: 12px;
  }
  .sidebar .count {
    position: absolute;
    top: 2px;
    left: calc(50% + 8px);
    min-width: 18px;
    padding: 0 5px;
    font-size: 12px;
    line-height: 18px;
  }
}

@media (min-width: 900px) {
  body {
    display: flex;
  }
  .sidebar {
    position: sticky;
    top: 0;
    display: flex;
    flex: none;
    flex-direction: column;
    gap: 24px;
    width: 256px;
    height: 100vh;
    padding: 16px;
    border-right: 1px solid var(--divider);
    border-bottom: 0;
    overflow-y: auto;
  }
  .sidebar nav {
    flex: 1;
    align-content: start;
  }
  main {
    padding: 32px 24px;
  }
}
