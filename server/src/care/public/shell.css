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
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 16px;
  background: var(--card);
  border-bottom: 1px solid var(--divider);
}
.sidebar nav {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  color: var(--text);
  font-weight: 400;
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--page);
}
.sidebar nav a[aria-current] {
  background: var(--green);
  font-weight: 600;
}
.sidebar nav .icon {
  color: var(--primary);
  font-size: 18px;
}
.sidebar form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.count {
  margin-left: auto;
  min-width: 24px;
  padding: 0 7px;
  border-radius: 20px;
  background: var(--primary);
  color: var(--onDark);
  font-size: 14px;
  font-weight: 600;
  line-height: 24px;
  text-align: center;
}
.count.urgent {
  background: var(--error);
}
main {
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

@media (min-width: 900px) {
  body {
    display: flex;
  }
  .sidebar {
    position: sticky;
    top: 0;
    flex: none;
    width: 248px;
    height: 100vh;
    padding: 24px 16px;
    border-right: 1px solid var(--divider);
    border-bottom: 0;
    overflow-y: auto;
  }
  .sidebar nav {
    flex: 1;
    flex-flow: column nowrap;
  }
  main {
    padding: 32px 24px;
  }
}
