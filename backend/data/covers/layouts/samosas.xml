<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-52 -52 -20; 44 -62 28; -66 42 50; 4 6 5">
    <path d="M0 -54Q32 -12 50 36Q0 48 -50 36Q-32 -12 0 -54" fill="#2b2118" fill-opacity=".18" transform="translate(4 7)"/>
    <path d="M0 -54Q32 -12 50 36Q0 48 -50 36Q-32 -12 0 -54" fill="#e9b25c" stroke="#cf8d3a" stroke-width="5"/>
    <path d="M0 -50Q-28 -10 -45 33Q-16 24 4 10z" fill="#f4cb80"/>
    <path d="M0 -50L4 10L46 34" stroke="#cf8d3a" stroke-width="2"/>
    <scatter shape="spot" colour="#b46a26" count="10" scale=".5" shadow="none" area="polygon 0 -44 42 34 -42 34"/>
    <scatter of="seed flakes" count="9" area="circle 0 6 24"/>
  </repeat>
  <include part="dipping-sauce" transform="translate(62 70)"/>
  <include part="props"/>
</g>
