<resources>
  <color name="splashscreen_background">#F4F7F9</color>
  <color name="iconBackground">#7DD3FC</color>
  <color name="colorPrimary">#0369A1</color>
</resources>