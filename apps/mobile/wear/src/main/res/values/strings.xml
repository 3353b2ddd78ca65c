<resources>
  <string name="app_name" translatable="false">Varanda</string>
  <string name="open_phone">Open the latest Varanda on your phone.</string>
  <string name="save_failed">Couldn\'t save. Try again.</string>
</resources>
