<resources>
  <color name="splashscreen_background">#101418</color>
  <color name="colorPrimary">#7DD3FC</color>
</resources>
