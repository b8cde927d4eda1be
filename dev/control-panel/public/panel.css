body {
  margin: 0;
  padding: 16px 24px;
  background: #dee5e1;
  color: #12201b;
  font:
    14px/1.4 Inter,
    'Noto Sans CJK SC',
    system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 16px;
}
header p {
  flex: 1;
  margin: 0;
  color: #55645e;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 12px 4px 6px;
  color: #55645e;
  font-size: 13px;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
}
.phone iframe {
  width: 390px;
  height: 844px;
  border: 6px solid #12201b;
  border-radius: 44px;
  background: #f4f6f4;
}
.tools {
  flex: 1 1 340px;
}
ul {
  max-height: 254px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
}
ul:empty::before {
  content: attr(data-empty-text);
  display: block;
  padding: 16px;
  color: #55645e;
}
li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 16px;
  border-bottom: 1px solid #e9eeeb;
}
li div {
  flex: 1;
}
li.highlighted {
  background: #b6f2d3;
}
small {
  display: block;
  color: #55645e;
  overflow-wrap: anywhere;
}
select,
button {
  padding: 6px 8px;
  border: 1px solid #7a8882;
  border-radius: 8px;
  background: #fff;
  font: inherit;
}
#gate-unit {
  width: 100%;
  aspect-ratio: 16 / 10;
  border: 0;
  border-radius: 16px;
}
li button {
  flex: none;
  padding: 6px 10px;
  border: 0;
  border-radius: 10px;
  background: #dcf1e8;
  color: #0b5d4b;
  font: inherit;
}
