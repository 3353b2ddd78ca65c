<resources>
  <color name="icon_background">#C2372F</color>
</resources>
