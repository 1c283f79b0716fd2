<resources>
    <color name="primary">#5AA9FF</color>
    <color name="background">#1C1C1E</color>
</resources>
