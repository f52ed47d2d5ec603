<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{vessel}"/>
  <repeat at="8 30; 2 12; -2 -6; -4 -24">
    <ellipse cx="2" cy="9" rx="96" ry="80" fill="#3a1d05" fill-opacity=".16"/>
    <ellipse cy="4" rx="96" ry="80" fill="{batter +22}"/>
    <ellipse cy="-2" rx="92" ry="74" fill="{batter #e2a040 60}"/>
  </repeat>
  <ellipse cx="-4" cy="-27" rx="78" ry="61" fill="{batter #d0852c 70}"/>
  <ellipse if-title="^(spinach|pea) " cx="-4" cy="-26" rx="92" ry="74" fill="#7fb247" fill-opacity=".85"/>
  <first>
    <g if-has="aromatic herb chilli seasoning vegetable leaf" unless-has="syrup fruit">
      <scatter shape="spot" colour="#a85f22" count="16" shadow="none" area="ellipse -4 -26 82 64"/>
      <scatter of="piece" form="cooked" coverage=".3" max-extent="13" area="ellipse -4 -26 84 66"/>
      <include part="garnish" transform="translate(-4 -26) scale(.72)"/>
      <include part="dipping-sauce" transform="translate(78 78)"/>
    </g>
    <g>
      <path if-has="syrup" d="M-54 -40C-50 -76 30 -80 48 -48C70 -30 56 0 46 14V70Q39 82 32 70V34Q22 22 10 30V52Q3 62 -4 52V24C-40 20 -66 -6 -54 -40" fill="{syrup -14}" fill-opacity=".88"/>
      <include part="sweet-topping" transform="translate(-4 -30)"/>
      <scatter of="fruit" limit="2" count="4" area="ellipse -66 88 36 26"/>
    </g>
  </first>
</g>
