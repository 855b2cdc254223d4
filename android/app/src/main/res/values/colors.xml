<resources>
    <color name="accent">#2ED373</color>
    <color name="control">#1A1A1A</color>
    <color name="control_border">#6E6E6E</color>
    <color name="lamp_amber">#FFC247</color>
    <color name="page">#000000</color>
    <color name="panel">#0D0D0D</color>
    <color name="panel_border">#2A2A2A</color>
    <color name="text">#FFFFFF</color>
    <color name="text_secondary">#C7C7C7</color>
</resources>
