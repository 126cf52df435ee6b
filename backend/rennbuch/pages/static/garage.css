/* The web garage. A hero is dark in both colour schemes. */
.hero {
  --text-secondary: #c4c9d1;
  position: relative;
  background: radial-gradient(circle at 50% 40%, #3a3f49, #14161a);
  color: #f4f4f2;
  color-scheme: dark;
}
.illustration {
  width: 100%;
  max-width: 34rem;
  height: auto;
}
.empty-state .illustration {
  max-width: 20rem;
}
.output-figures {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0.5rem;
}
.output-figures .figure {
  font-size: 2.125rem;
}
.gain,
.loss {
  color: var(--success);
  font-weight: 600;
}
.loss {
  color: var(--error);
}
.vehicle-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(21rem, 100%), 1fr));
  gap: 1rem;
}
.vehicle-card {
  display: grid;
  grid-template: 1fr auto / minmax(0, 1fr);
  overflow: hidden;
  border-radius: 1rem;
  background: var(--surface);
  color: inherit;
}
.vehicle-card:hover {
  outline: 2px solid var(--accent);
  text-decoration: none;
}
.vehicle-card .hero {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-height: 13rem;
}
.hero-title {
  z-index: 1;
  padding: 1rem 1rem 0.75rem;
  background: linear-gradient(rgb(10 11 14 / 80%), rgb(10 11 14 / 55%) 70%, transparent);
}
.hero-title:has(+ .illustration) {
  background: none;
}
.vehicle-card h2 {
  font-size: 1.75rem;
}
.vehicle-card .illustration {
  margin-inline: auto;
  padding: 0 1.25rem 0.75rem;
}
.vehicle-card .photo {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.vehicle-card .output-figures {
  padding: 1rem;
}
.vehicle-summary {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  align-items: center;
  gap: 1rem 2rem;
  padding: clamp(1rem, 4vw, 2.5rem);
  border-radius: 1rem;
}
.vehicle-summary .figure {
  font-size: clamp(2.125rem, 9vw, 3.5rem);
}
.vehicle-summary .photo {
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 0.75rem;
  object-fit: cover;
}
.score-grid {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 0.5rem;
}
.card.score {
  padding: 0.875rem 0.25rem;
  text-align: center;
}
.score svg {
  width: min(5.5rem, 75%);
}
.score path {
  fill: none;
  stroke-width: 11;
}
.score .track {
  stroke: var(--surface-variant);
}
.score .base {
  stroke: var(--gauge-baseline);
}
.score .added {
  stroke: var(--accent);
}
.score text {
  fill: currentcolor;
  font-size: 34px;
  text-anchor: middle;
}
.part-section h2 {
  margin: 0.5rem 0.25rem;
}
.card.part-list {
  margin: 0;
  padding-block: 0;
  list-style: none;
}
.part-list li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 1rem;
  padding-block: 0.875rem;
}
.part-list li + li {
  border-top: 1px solid var(--outline);
}
.part-list .figure {
  font-size: 1.25rem;
}
.deltas {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
  margin-top: 0.375rem;
}
@media (width < 44rem) {
  .score-grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }
  .score h3 {
    font-size: min(1rem, 4vw);
  }
  .vehicle-summary .details {
    column-gap: 1rem;
    font-size: 0.875rem;
  }
}
