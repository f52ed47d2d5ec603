<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <include part="sweet-props"/>
  <repeat at="-4 -78; 72 -28 40; 50 62 -20; -42 66 10; -78 -20 -30; 0 -2 0 1.08">
    <first>
      <g if-title="cracker|crispbread|shortbread|biscotti|cantucci|fekkas|slices|thins">
        <rect x="-36" y="-27" width="78" height="62" rx="8" fill="#2b2118" fill-opacity=".2"/>
        <rect x="-38" y="-31" width="76" height="62" rx="7" fill="{batter #e2a650 25}" stroke="{batter #c9823a 45 -4}" stroke-width="4"/>
        <path d="M-20 -12H22M-20 12H22" stroke="{batter -30}" stroke-width="3.5" stroke-dasharray=".1 20"/>
      </g>
      <rect if-food="^nori$" x="-38" y="-31" width="76" height="62" rx="4" fill="#2c4636" stroke="#22352a" stroke-width="2"/>
      <g if-title="palmiers">
        <path d="M0 36C-64 20 -44 -52 0 -24C44 -52 64 20 0 36" fill="#e8b566" stroke="#b9722a" stroke-width="4"/>
        <path d="M0 26C-44 14 -34 -30 -12 -16Q-4 -2 -18 2M0 26C44 14 34 -30 12 -16Q4 -2 18 2M0 -24V26" stroke="#b9722a" stroke-width="3"/>
      </g>
      <g if-title="navettes|madeleines|makroudh">
        <path d="M-46 0Q0 -48 46 0Q0 48 -46 0" fill="{batter #e2a650 25}" stroke="{batter #c9823a 45 -4}" stroke-width="4"/>
        <path d="M-26 0H26" stroke="{batter -22}" stroke-width="4"/>
      </g>
      <g>
        <circle cx="2" cy="5" r="44" fill="#2b2118" fill-opacity=".2"/>
        <path d="M-43 0C-45 -24 -24 -44 0 -43C26 -45 44 -22 43 0C45 26 22 44 0 43C-24 45 -44 24 -43 0" fill="{batter #c9823a 38 -5}"/>
        <circle cx="-1" cy="-2" r="37" fill="{batter #e2a650 22}"/>
        <path d="M-24 -12l10 -5l6 5M6 18l10 -6l9 2M4 -26l8 6M-20 16l7 4" stroke="{batter -18}" stroke-width="1.6"/>
      </g>
    </first>
    <scatter if-food="cinnamon|ground-ginger" shape="speck" colour="#a8602c" count="22" scale=".8" shadow="none" area="circle 0 0 30"/>
    <path if-title="criss-cross" d="M-26 -12H26M-28 0H28M-26 12H26M-12 -26V26M0 -28V28M12 -26V26" stroke="{batter -20}" stroke-width="3"/>
    <circle if-title="kourabiedes|maamoul" r="39" fill="#fffaf0"/>
    <scatter if-food="icing-sugar" shape="dot" colour="#fffdf6" count="30" shadow="none" area="circle 0 0 30"/>
    <include part="sprinkles" transform="scale(1.08)"/>
  </repeat>
</g>
