<!-- A browned topping in the baking dish. Colours: main, edge. -->
<g>
  <rect x="-136" y="-108" width="272" height="216" rx="20" fill="{edge}"/>
  <path d="M-112 -98Q-80 -106 -54 -98T4 -99T62 -98T116 -96Q132 -80 126 -50T127 10T126 60Q134 98 104 99T48 98T-10 99T-66 98T-120 92Q-132 70 -126 44T-127 -14T-126 -64Q-130 -94 -112 -98" fill="{main}" stroke="{main -12}" stroke-width="3"/>
  <scatter shape="spot" colour="{main #c06f22 55}" count="30" scale="1.6" shadow="none" area="rect -122 -94 244 188"/>
</g>
