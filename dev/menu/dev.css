body {
  background: #0b1220;
}
.dev-phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}
.dev-strip,
.dev-banner {
  font:
    12px/1.4 system-ui,
    sans-serif;
}
.dev-strip {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  padding: 0 16px;
  color: #cbd5e1;
}
.dev-strip > button {
  height: 24px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#dev-menu,
.dev-banner {
  box-sizing: border-box;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #1e293b;
  color: #f1f5f9;
  box-shadow: 0 8px 32px #0008;
}
#dev-menu {
  width: min(410px, 96vw);
  max-height: 80vh;
  margin-top: 28px;
}
#dev-menu h2 {
  margin: 12px 0 6px;
  font-size: 13px;
}
.dev-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.dev-row button {
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: #334155;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.dev-row button[aria-pressed='true'] {
  background: #0369a1;
}
.dev-row button:disabled {
  opacity: 0.5;
}
.dev-banner {
  position: absolute;
  z-index: 10;
  inset: 30px 10px auto;
}
.dev-banner-text {
  display: grid;
  width: 100%;
  padding: 0 0 8px;
  border: 0;
  background: none;
  color: inherit;
  font:
    14px/1.4 system-ui,
    sans-serif;
  text-align: start;
  white-space: pre-line;
  cursor: pointer;
}
.dev-picker {
  padding: 12px;
  border: 1px solid #7c8ba1;
  border-radius: 14px;
  font:
    22px system-ui,
    sans-serif;
}
