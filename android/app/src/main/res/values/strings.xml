<resources>
  <string name="app_name">Clearway</string>
</resources>