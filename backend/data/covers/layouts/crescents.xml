<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <repeat at="-50 -58 -24; 56 -48 28; -58 44 -10; 50 54 16">
    <path d="M-48 32C-72 -50 72 -50 48 32Q38 38 30 18Q0 -2 -30 18Q-38 38 -48 32" fill="#2b2118" fill-opacity=".17" transform="translate(3 5)"/>
    <path d="M-48 32C-72 -50 72 -50 48 32Q38 38 30 18Q0 -2 -30 18Q-38 38 -48 32" fill="{batter #e5a445 50}" stroke="{batter #c9823a 60}" stroke-width="3"/>
    <first>
      <scatter if-title="kipferl" shape="dot" colour="#fffdf6" count="50" shadow="none" area="ellipse 0 -10 42 17"/>
      <path d="M-18 -27L-10 8M18 -27L10 8M-44 -10L-26 14M44 -10L26 14" stroke="#b9722a" stroke-width="3"/>
    </first>
  </repeat>
</g>
