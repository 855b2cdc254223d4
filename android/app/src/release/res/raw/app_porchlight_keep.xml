<!--
  Android loads the icon font from assets/fonts, where its package's Gradle script copies it. Metro
  emits a second, unused copy, because react-native-paper requires the package's dynamic entry.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:discard="@raw/node_modules_reactnativevectoricons_materialdesignicons_fonts_materialdesignicons" />
