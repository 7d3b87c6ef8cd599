@import '@fontsource-variable/inter/index.css';

@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #f9fafb;
  font-family: 'Inter Variable', system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

.splash {
  width: 96px;
  margin: auto;
}

/* A date or time field draws its own icon. */
::-webkit-calendar-picker-indicator {
  display: none;
}
