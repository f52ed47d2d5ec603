<g>
  <include part="table"/>
  <include part="lined-board"/>
  <g transform="translate(-4 4)">
    <path d="M-126 30L-30 76L60 20L-50 -20z" fill="#2b2118" fill-opacity=".12" stroke="#2b2118" stroke-opacity=".06" stroke-width="12"/>
    <path d="M-124 22V-42C-142 -84 -70 -116 -26 -92L56 -52L-30 66z" fill="{batter #a85f22 55 -8}"/>
    <path d="M-126 -46C-140 -86 -70 -116 -26 -92L56 -52L-36 -4z" fill="{batter #c47a2e 55}"/>
    <path d="M-96 -62q14 -22 42 -24M-70 -48q14 -22 42 -24M-44 -36q14 -22 42 -24" stroke="{batter +10}" stroke-width="7"/>
    <path if-title="glazed" if-has="hot_sauce puree" d="M-126 -46C-140 -86 -70 -116 -26 -92L56 -52L-36 -4z" fill="#b53a1c"/>
    <scatter of="seed oat nut herb" limit="2" count="22" max-extent="9" area="polygon -124 -58 -84 -96 -34 -94 40 -56 -36 -14"/>
    <repeat at="16 10; 48 28 7; 80 48 15">
      <path d="M-46 54V-14C-66 -66 66 -76 48 -18V46z" fill="{batter #a85f22 55 -8}" stroke="{batter #a85f22 55 -8}" stroke-width="6" transform="translate(-7 -3)"/>
      <path d="M-46 54V-14C-66 -66 66 -76 48 -18V46z" fill="{batter +14}" stroke="{batter #b46a26 60}" stroke-width="4.5"/>
      <scatter shape="sesame" colour="{batter -12}" count="26" scale="1.2" shadow="none" area="rect -40 -40 82 84"/>
      <scatter of="nut dried_fruit chocolate seed vegetable pulse | fruit" limit="3" count="10" max-extent="7" shadow="none" area="rect -40 -40 82 84"/>
    </repeat>
  </g>
</g>
