/* The app's colours and type, and the page frame. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f5f5f4, #0e0f12);
  --surface: light-dark(#ffffff, #1a1c21);
  --surface-variant: light-dark(#ececea, #262930);
  --outline: light-dark(#e0e0dd, #30343c);
  --control-outline: light-dark(#8b9099, #6b717c);
  --text: light-dark(#15171b, #f4f4f2);
  --text-secondary: light-dark(#5e636c, #a0a6b0);
  --accent: #f26b1d;
  --accent-text: light-dark(#b8460a, #ff8a47);
  --success: light-dark(#17793f, #55d187);
  --success-container: light-dark(#dff3e6, #14301f);
  --warning: light-dark(#8a5a00, #f2c14e);
  --warning-container: light-dark(#fcf0d2, #352a0e);
  --error: light-dark(#c4262e, #ff7a7f);
  --error-container: light-dark(#fbe3e4, #3a1719);
  --gauge-baseline: light-dark(#a9aeb7, #5a606b);
  --image-background: #ececea;
  --title-font: 'Barlow Condensed', 'Arial Narrow', system-ui, sans-serif;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 Barlow,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}
h1,
h2,
.figure {
  font-family: var(--title-font);
  font-weight: 700;
  line-height: 1.1;
  font-variant-numeric: tabular-nums;
}
h1 {
  font-size: 2.125rem;
  text-wrap: balance;
}
h2 {
  font-size: 1.375rem;
}
h3 {
  font-size: 1rem;
  font-weight: 600;
}
a {
  color: var(--accent-text);
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.container {
  max-width: 72rem;
  margin-inline: auto;
  padding-inline: 1rem;
}
main.container {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
  padding-block: 1.5rem 4rem;
}
main.narrow {
  max-width: 29rem;
  padding-top: clamp(1.5rem, 8vh, 5rem);
}
main.medium {
  max-width: 46rem;
}
.site-header {
  background: #14161a;
  border-bottom: 1px solid #262930;
}
.site-header .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 1rem;
  min-height: 3.75rem;
}
.site-header a,
.site-header button {
  display: inline-flex;
  align-items: center;
  min-height: 2.75rem;
  padding: 0;
  border: 0;
  background: none;
  color: #f4f4f2;
  font: inherit;
  cursor: pointer;
}
.site-header .brand {
  gap: 0.5rem;
  font: 700 1.5rem var(--title-font);
  text-decoration: none;
}
.brand img {
  width: 1.75rem;
}
.site-navigation {
  display: flex;
  align-self: stretch;
  overflow-x: auto;
}
.site-navigation a {
  padding-inline: 0.75rem;
  color: #a0a6b0;
  font-weight: 600;
  white-space: nowrap;
}
.site-navigation a[aria-current] {
  box-shadow: inset 0 -3px var(--accent);
  color: #f4f4f2;
}
.account {
  display: flex;
  align-items: center;
  gap: 1rem;
  margin-left: auto;
  font-size: 0.875rem;
}
.account .email {
  max-width: 16rem;
  overflow: hidden;
  color: #a0a6b0;
  text-overflow: ellipsis;
  white-space: nowrap;
}
@media (width < 56rem) {
  .account .email {
    display: none;
  }
  .site-navigation {
    order: 1;
    width: 100%;
  }
}
@media (width < 26rem) {
  .site-navigation {
    gap: min(1rem, 3.5vw);
  }
  .site-navigation a {
    padding-inline: 0;
    font-size: min(1rem, 4.4vw);
  }
}
