:root {
  color-scheme: light dark;
  font:
    14px/1.5 system-ui,
    sans-serif;
  color: light-dark(#272755, #f5f5fa);
  background: light-dark(#dfe3ec, #08080f);
}

body {
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
}

.phone {
  max-height: calc(100vh - 40px);
  overflow: hidden;
  border: 8px solid #2a2a42;
  border-radius: 28px;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  display: grid;
  gap: 12px;
  width: 280px;
  padding-block: 16px;
}

h1,
p {
  margin: 0;
}

fieldset {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 6px;
  font-weight: 600;
}

label {
  display: grid;
  grid-template-columns: 1fr 2fr;
  align-items: center;
  font-weight: 600;
}

button,
select {
  min-height: 36px;
  border: 0;
  border-radius: 10px;
  color: inherit;
  background: light-dark(#fff, #2a2a42);
  font: inherit;
  cursor: pointer;
}

/* In a window as narrow as a phone, the app fills it and the panel goes below. */
@media (width < 480px) {
  .phone {
    width: 100vw !important;
    height: 100dvh !important;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
}
