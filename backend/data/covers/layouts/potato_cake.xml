<g>
  <include part="table"/>
  <include part="pan"/>
  <circle r="112" fill="#e9b95c" stroke="#c47d2c" stroke-width="7"/>
  <scatter if-title="rosti|hash browns" shape="shred" colour="#f7d888" coverage=".7" shadow="none" area="circle 0 0 110"/>
  <scatter if-title="haggerty" shape="crisp" colour="#f7d888" accent="#cf8d3a" coverage="1.1" area="circle 0 0 110"/>
  <scatter shape="spot" colour="#b9722a" count="26" scale="1.3" shadow="none" area="circle 0 0 106"/>
  <scatter of="piece" form="cooked" limit="3" coverage=".2" max-extent="18" area="circle 0 0 100"/>
  <include part="garnish"/>
</g>
