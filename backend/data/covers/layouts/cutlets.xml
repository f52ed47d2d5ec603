<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{vessel}"/>
  <include part="plate-side"/>
  <repeat at="52 -32 52; 30 50 24">
    <path d="M-66 0C-70 -40 -14 -44 20 -38S72 -20 68 8S24 44 -14 38S-64 30 -66 0" fill="#2b2118" fill-opacity=".17" transform="translate(4 4)"/>
    <path d="M-66 0C-70 -40 -14 -44 20 -38S72 -20 68 8S24 44 -14 38S-64 30 -66 0" fill="#e5a84c" stroke="#c47d2c" stroke-width="5"/>
    <scatter shape="crumb" colour="#cf8834" count="50" scale=".7" shadow="none" area="ellipse 0 0 64 36"/>
    <g if-title="parm|napolitana">
      <include if-has="puree" part="spread" main="{puree}" transform="scale(.7 .66)"/>
      <scatter shape="flake" colour="#fde6a4" count="7" scale="1.8" shadow="none" area="ellipse 0 0 48 26"/>
    </g>
    <include if-title="gravy" part="spread" main="{sauce +30}" transform="scale(.55)"/>
    <scatter of="herb seed" count="8" max-extent="7" area="ellipse 0 0 52 28"/>
  </repeat>
</g>
