<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-44 -22 -24 .86; 52 -8 20 .86; -2 84 -3 .98">
    <ellipse cx="3" cy="8" rx="86" ry="13" fill="#2b2118" fill-opacity=".16"/>
    <path d="M-82 4C-92 -108 76 -112 80 4z" fill="{dough -14}"/>
    <path d="M-74 0C-78 -94 70 -96 74 0z" fill="{blend -14}"/>
    <scatter of="leaf" limit="1" count="8" max-extent="20" area="ellipse 0 -46 80 38"/>
    <scatter of="vegetable pulse protein cheese fruit egg fried_egg | piece" form="cooked" limit="4" coverage="1.4" max-extent="18" scale="1.1" area="ellipse 0 -44 78 40"/>
    <scatter of="herb chilli grated aromatic" count="8" max-extent="10" area="ellipse 0 -58 62 24"/>
    <path d="M-82 6C-66 -62 70 -62 84 6Q0 16 -82 6" fill="{dough}" stroke="{dough -12}" stroke-width="2.5"/>
    <first>
      <path if-title="lettuce|leaf-wrapped" d="M-82 6C-66 -62 70 -62 84 6Q0 16 -82 6M0 10V-34M0 2L-36 -22M0 2L36 -22" fill="#9fd168" stroke="#7fb84e" stroke-width="3"/>
      <scatter shape="spot" colour="{dough #a85f22 60}" count="11" scale=".65" shadow="none" area="ellipse 0 -14 62 22"/>
    </first>
  </repeat>
  <scatter of="citrus" limit="1" count="1" area="circle 4 -116 5"/>
</g>
