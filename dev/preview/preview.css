@import '@fontsource-variable/inter';

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  display: flex;
  flex: 1;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* Inter stands in for the device's system font. */
[dir='auto']:not([style*='Ionicons']) {
  font-family: 'Inter Variable', sans-serif !important;
}

input[type='date'] {
  padding: 14px;
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 12px;
  outline-offset: -2px;
  background: none;
  font:
    17px 'Inter Variable',
    sans-serif;
}

input[type='date']:out-of-range {
  text-decoration: line-through;
}
