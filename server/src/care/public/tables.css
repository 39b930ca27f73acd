table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px;
  text-align: left;
}
th:first-child,
td:first-child {
  padding-left: 0;
}
th:last-child,
td:last-child {
  padding-right: 0;
}
th {
  padding-top: 0;
  color: var(--quiet);
  font-size: 14px;
  font-weight: 400;
  white-space: nowrap;
}
td {
  max-width: 280px;
  border-top: 1px solid var(--divider);
}
tr:last-child td {
  padding-bottom: 4px;
}
.end {
  text-align: right;
}

.lead-cell {
  width: 50%;
}

/* On a narrow page, each row of a `stacked` table wraps, and `data-label` replaces the column heading. */
@container (width < 688px) {
  .stacked,
  .stacked tbody {
    display: block;
  }
  .stacked thead {
    display: none;
  }
  .stacked tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 8px 12px;
  }
  .stacked tr + tr {
    margin-top: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--divider);
  }
  .stacked tbody tr td {
    max-width: 100%;
    padding: 0;
    border: 0;
  }
  .stacked :is(td:first-child, .end, .end .button) {
    width: 100%;
  }
  .stacked td[data-label]::before {
    content: attr(data-label);
    display: block;
    color: var(--quiet);
    font-size: 12px;
  }
}
