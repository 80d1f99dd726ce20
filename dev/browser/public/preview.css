html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  display: flex;
  align-items: center;
  justify-content: center;
  background: #334155;
}
#root {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
}

/* Stands in for the phone's system font. */
#root [dir='auto']:not([style*='ionicons']),
#panel,
#panel * {
  font-family: Inter, system-ui, sans-serif !important;
}

body:has(#panel details[open]) #root {
  flex: none;
  width: 390px;
  height: min(844px, 96%);
  overflow: hidden;
  border-radius: 32px;
  box-shadow: 0 24px 60px #02061780;
}

#panel {
  color: #f8fafc;
  font-size: 14px;
}
#panel details {
  position: fixed;
  top: 0;
  left: 50%;
  padding: 2px 10px;
  border-radius: 0 0 10px 10px;
  background: #0f172a;
}
#panel details[open] {
  position: static;
  box-sizing: border-box;
  width: 330px;
  max-height: 96vh;
  margin-left: 28px;
  padding: 18px;
  overflow-y: auto;
  border-radius: 20px;
}
#panel summary {
  cursor: pointer;
  font-weight: 800;
}
#panel h2 {
  margin: 18px 0 8px;
  color: #facc15;
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
#panel p {
  margin: 6px 0;
  color: #cbd5e1;
}
#panel button,
#panel select {
  margin: 0 6px 6px 0;
  padding: 7px 10px;
  border: 1px solid #475569;
  border-radius: 8px;
  background: #1e293b;
  color: inherit;
  cursor: pointer;
  text-align: left;
}
#panel select {
  width: 100%;
}
#panel button:hover {
  border-color: #facc15;
}
#panel label {
  display: block;
  margin-bottom: 6px;
}
