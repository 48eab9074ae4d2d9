<resources>
    <color name="background">#0D1312</color>
    <color name="text_accent">#FF9273</color>
</resources>
