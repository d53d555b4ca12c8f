<resources>
    <string name="app_name">Deck Builder</string>
</resources>
