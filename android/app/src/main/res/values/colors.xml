<resources>
  <color name="background">#0B1224</color>
  <color name="iconBackground">#13BDFF</color>
  <color name="colorPrimary">#13BDFF</color>
</resources>
