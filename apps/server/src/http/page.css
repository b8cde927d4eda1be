:root {
  color-scheme: light dark;
  --background: #f4f6f4;
  --surface: #ffffff;
  --text: #12201b;
  --secondary-text: #55645e;
  --outline: #dee5e1;
  --primary: #0b5d4b;
  --primary-container: #dcf1e8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1412;
    --surface: #18211e;
    --text: #e9f0ec;
    --secondary-text: #a2b1aa;
    --outline: #2a3632;
    --primary: #7fdcb8;
    --primary-container: #163a2f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 -apple-system,
    Inter,
    Roboto,
    'PingFang SC',
    'Noto Sans CJK SC',
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  gap: 12px;
  max-width: 440px;
  margin: 0 auto;
  padding: 16px;
}

h1 {
  font-size: 24px;
  line-height: 1.3;
}

h2 {
  font-size: 20px;
}

.card {
  overflow: hidden;
  border-radius: 26px;
  background: var(--surface);
}

.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 20px;
  background: linear-gradient(135deg, #0f7059, #073a30);
  color: #ffffff;
}

.hero p {
  color: #dcf1e8;
  font-size: 14px;
}

.badge {
  flex: none;
  padding: 4px 12px;
  border-radius: 14px;
  background: #b6f2d3;
  color: #06281f;
  font-size: 13px;
  font-weight: 600;
}

.centered {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 20px;
  text-align: center;
}

.spacious {
  padding: 48px 24px;
}

.caption {
  color: var(--secondary-text);
  font-size: 14px;
}

.figure {
  font-size: 36px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 2px;
  line-height: 1.2;
}

.wrapping {
  flex-wrap: wrap;
}

.amount {
  font-size: 34px;
  font-variant-numeric: tabular-nums;
}

.reference {
  padding: 8px 16px;
  border-radius: 14px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 26px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 1px;
  -webkit-user-select: all;
  user-select: all;
}

.footnote {
  padding: 0 8px;
}

.large-text {
  font-size: 20px;
}

.large-text h2 {
  font-size: 24px;
}

.large-text .caption,
.large-text .badge,
.large-text .hero p {
  font-size: 18px;
}

.qr-code {
  width: 240px;
  padding: 6px;
  border-radius: 16px;
  background: #ffffff;
}

.qr-code svg {
  display: block;
  shape-rendering: crispEdges;
}

.status-icon {
  width: 96px;
  height: 96px;
  margin-bottom: 8px;
  padding: 24px;
  border-radius: 50%;
  background: var(--primary-container);
  fill: var(--primary);
}

dl {
  padding: 6px 20px;
  border-top: 2px dashed var(--outline);
}

.hero + dl {
  border-top: 0;
}

dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
}

dl div + div {
  border-top: 1px solid var(--outline);
}

dt {
  flex: none;
  color: var(--secondary-text);
}

dd {
  font-weight: 600;
  text-align: right;
}

nav {
  display: flex;
  gap: 10px;
}

nav a {
  flex: 1 1 auto;
  padding: 14px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
