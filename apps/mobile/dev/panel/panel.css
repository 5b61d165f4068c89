#dev-panel {
  color: #f7fafc;
  color-scheme: dark;
  font:
    13px/1.5 Inter-Regular,
    sans-serif;
}

.badge {
  position: absolute;
  bottom: 0;
  left: 50%;
  margin: 0;
  padding: 0 8px;
  border-radius: 8px 8px 0 0;
  background: #fbbf24;
  color: #101418;
  font:
    10px/12px Inter-SemiBold,
    sans-serif;
  pointer-events: none;
  transform: translateX(-50%);
}

.panel {
  display: none;
  position: absolute;
  top: 0;
  left: calc(100% + 32px);
  box-sizing: border-box;
  width: 368px;
  max-height: 100%;
  padding: 20px;
  overflow: auto;
  border-radius: 16px;
  background: #151c22;

  h1 {
    margin: 0;
    font: 20px Inter-ExtraBold;
  }
  h2 {
    margin: 20px 0 8px;
    font: 14px Inter-SemiBold;
  }
  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 6px 12px;
  }
  dd {
    margin: 0;
    text-align: end;
  }
  dt,
  label,
  p {
    color: #a3b0ba;
  }
  mark {
    background: none;
    color: #fbbf24;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 34px;
  }
  select,
  button,
  a,
  pre {
    padding: 6px 10px;
    border: 1px solid #26313a;
    border-radius: 8px;
    background: #1d262e;
    color: #f7fafc;
    font: inherit;
  }
  button,
  a {
    color: #7dd3fc;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  pre {
    margin: 0;
    font: 12px/1.6 monospace;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  .samples {
    display: grid;
    grid-template-columns: auto auto;
    gap: 8px;
  }
}

@media (min-width: 860px) {
  .badge {
    display: none;
  }
  .panel {
    display: block;
  }
}
