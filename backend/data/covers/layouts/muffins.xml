<g>
  <include part="table"/>
  <include part="plate" main="{vessel}"/>
  <include part="sweet-props"/>
  <repeat at="-56 -42 -7; 58 -38 7; 0 56 0 1.12">
    <ellipse cx="3" cy="50" rx="44" ry="11" fill="#2b2118" fill-opacity=".15"/>
    <path d="M-46 -2L-34 48Q0 58 34 48L46 -2z" fill="{tint +35}"/>
    <path d="M-32 6l7 42M-16 8l4 43M0 8v44M16 8l-4 43M32 6l-7 42" stroke="{tint}" stroke-width="2.5"/>
    <path d="M-52 -4C-62 -28 -34 -58 0 -58S62 -28 52 -4Q44 12 26 8Q0 18 -26 8Q-44 12 -52 -4" fill="{batter #c9823a 38 -5}"/>
    <ellipse cx="-3" cy="-27" rx="43" ry="28" fill="{batter #e2a650 28}"/>
    <path d="M-28 -36q10 -14 26 -13M4 -20q12 -8 24 -2" stroke="{batter +25}" stroke-width="3.5"/>
    <first if-title="cupcake">
      <scatter if-has="cocoa" shape="dollop" colour="#4a2616" count="1" scale="3.3" area="circle 0 -28 2"/>
      <scatter shape="dollop" colour="#fff8e8" count="1" scale="3.3" area="circle 0 -28 2"/>
    </first>
    <scatter of="vegetable leaf cheese protein" form="cooked" count="7" max-extent="8" area="ellipse 0 -24 44 28"/>
    <include part="sprinkles" transform="translate(0 -24) scale(1.3 .95)"/>
  </repeat>
</g>
