/* Cards, tables and status text. */
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}
.card {
  min-width: 0;
  padding: clamp(1rem, 3vw, 1.5rem);
  border-radius: 1rem;
  background: var(--surface);
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 1rem;
}
.secondary {
  color: var(--text-secondary);
}
.label,
th {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.details {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 0.5rem 1.5rem;
}
.details dt {
  color: var(--text-secondary);
}
.table-card {
  overflow-x: auto;
  border-radius: 1rem;
  background: var(--surface);
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 0.75rem 1rem;
  text-align: start;
}
tbody tr,
tfoot tr {
  border-top: 1px solid var(--outline);
}
td > a:not(.button) {
  font-weight: 600;
}
.numeric {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}
.thumbnail {
  width: 3rem;
  height: 3rem;
  border-radius: 0.5rem;
  background: var(--image-background);
  object-fit: contain;
  vertical-align: middle;
}
.badge {
  display: inline-block;
  padding: 0.125rem 0.5rem;
  border-radius: 0.5rem;
  background: var(--surface-variant);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.alert {
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: var(--surface-variant);
}
:is(.alert, .badge).success {
  background: var(--success-container);
  color: var(--success);
}
:is(.alert, .badge).warning {
  background: var(--warning-container);
  color: var(--warning);
}
:is(.alert, .badge).error {
  background: var(--error-container);
  color: var(--error);
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 1rem;
  padding-block: 3rem;
  text-align: center;
}
.empty-state p {
  max-width: 28rem;
  color: var(--text-secondary);
}
.picture {
  width: 100%;
  max-height: 16rem;
  border-radius: 0.75rem;
  background: var(--image-background);
  object-fit: contain;
}
progress {
  width: 100%;
  accent-color: var(--accent);
}
.figure.large {
  font-size: 2.125rem;
}
/* On a phone, each row of a stacked table is a list of its cells, named by their data-label. */
@media (width < 40rem) {
  .stacked thead {
    display: none;
  }
  .stacked tr {
    display: grid;
    gap: 0.25rem;
    padding: 0.75rem 1rem;
  }
  .card .stacked tr {
    padding-inline: 0;
  }
  .stacked tbody tr:first-child {
    border-top: 0;
  }
  .stacked :is(td, th) {
    width: auto;
    padding: 0;
    overflow-wrap: anywhere;
  }
  .stacked td:empty {
    display: none;
  }
  .stacked td[data-label],
  .stacked .amount-row {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 1rem;
  }
  .stacked td[data-label] {
    text-align: end;
  }
  .stacked td[data-label]::before {
    flex: none;
    color: var(--text-secondary);
    content: attr(data-label);
  }
}
@media (width < 22rem) {
  .card .details {
    grid-template-columns: minmax(0, 1fr);
    gap: 0;
  }
  .card .details dd + dt {
    margin-top: 0.5rem;
  }
}
