main {
  padding: 24px 0 32px;
}
h1 {
  margin-bottom: 8px;
  text-align: center;
}
p + p {
  margin-top: 8px;
}
