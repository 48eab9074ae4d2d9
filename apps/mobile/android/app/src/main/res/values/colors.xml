<resources>
    <color name="accent">#FF9273</color>
    <color name="brand_background">#07211F</color>
    <color name="background">#FBF5EC</color>
    <color name="text_accent">#AE3F1E</color>
</resources>
