<g>
  <include part="table"/>
  <include part="tray"/>
  <repeat at="-90 -52; 0 -54 20; 90 -50 -14; -90 52 12; 0 50 -20; 90 54">
    <circle cx="3" cy="5" r="43" fill="#3a1d05" fill-opacity=".18"/>
    <circle r="43" fill="{batter -4}"/>
    <circle cx="-1" cy="-2" r="38" fill="{batter #d08a35 58}"/>
    <ellipse cx="-7" cy="-10" rx="25" ry="21" fill="{batter #e5a850 55}"/>
    <path d="M-27 -12Q-22 -27 -8 -29" stroke="{batter +35}" stroke-width="4"/>
    <path if-title="cross" d="M0 -38V38M-38 0H38" stroke="#fdf0d0" stroke-width="6"/>
    <circle if-title="bagel|simit|doughnut|ring" r="12" fill="#f1e2c6" stroke="{batter -22}" stroke-width="3"/>
    <scatter of="vegetable leaf" form="cooked" count="6" max-extent="8" area="circle 0 0 34"/>
    <scatter if-has="jam" shape="dollop" colour="#fffaec" count="1" scale="2.2" area="circle 0 0 3"/>
    <scatter of="jam" count="1" scale="1.4" area="circle 0 0 3"/>
    <include if-title="gravy" part="spread" main="{sauce +30}" transform="scale(.42 .6)"/>
    <include part="sprinkles"/>
  </repeat>
</g>
