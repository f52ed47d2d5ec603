<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{tint}"/>
  <g transform="rotate(-22)">
    <path d="M-116 22C-116 -112 116 -112 116 22C90 84 -90 84 -116 22" fill="{batter #f3bd45 65 -6}"/>
    <scatter of="vegetable leaf cheese grated | piece" coverage="1.3" max-extent="20" area="ellipse 0 30 108 38"/>
    <path d="M-116 18C-116 -114 116 -114 116 18Q60 30 0 22T-116 18" fill="{batter #fbd45c 70}" stroke="#e5a63c" stroke-width="3"/>
    <scatter shape="spot" colour="#d98f3a" count="18" scale="1.3" shadow="none" area="ellipse 0 -26 92 44"/>
    <scatter of="herb flakes chilli" count="18" area="ellipse 0 -22 88 44"/>
  </g>
</g>
