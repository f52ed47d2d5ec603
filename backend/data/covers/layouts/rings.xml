<g>
  <include part="table"/>
  <include part="plate" main="{tint}"/>
  <repeat at="0 -76; 74 -24 40; 46 62 -20; -46 62 10; -74 -24 -30">
    <first>
      <g if-title="pretzel">
        <path d="M-24 26L10 -16C30 -44 56 -4 28 20Q0 40 -28 20C-56 -4 -30 -44 -10 -16L24 26" stroke="#9a5222" stroke-width="13"/>
        <ring shape="dot" colour="#ffffff" radius="31" count="9" shadow="none"/>
      </g>
      <g>
        <circle cx="2" cy="5" r="30" stroke="#2b2118" stroke-opacity=".18" stroke-width="25"/>
        <circle r="30" stroke="{batter #c9823a 62}" stroke-width="25"/>
        <circle cx="-1" cy="-1" r="30" stroke="{batter #e8b05a 55}" stroke-width="13"/>
        <ring shape="sesame" colour="#fff3d2" radius="35" count="15" angle="50" shadow="none"/>
        <ring shape="sesame" colour="#fff3d2" radius="25" count="10" angle="120" shadow="none"/>
      </g>
    </first>
  </repeat>
</g>
