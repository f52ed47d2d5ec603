<g>
  <include part="table"/>
  <g transform="rotate(-3)">
    <include part="tray"/>
    <rect if-food="cauliflower|tofu|^potato|new-potatoes|parsnip|gnocchi|halloumi" x="-146" y="-116" width="292" height="232" rx="14" fill="#4c5560"/>
    <scatter shape="spot" colour="{sauce}" count="40" scale="2.2" shadow="none" area="rect -134 -104 268 208"/>
    <scatter of="piece pasta | base nut" form="cooked" limit="6" coverage=".92" scale="1.35" coat="{sauce -10} 14" area="rect -138 -108 276 216"/>
    <scatter if-title="meatball|kofte" shape="ball" colour="#96552a" count="12" scale="1.2" area="rect -132 -102 264 204"/>
    <scatter of="fried_egg" count="4" scale="1.1" area="rect -124 -94 248 188"/>
    <repeat at="-50 0; 50 0 180">
      <include part="garnish" transform="scale(.92)"/>
    </repeat>
    <scatter of="citrus" limit="1" count="2" area="rect -130 -100 260 200"/>
  </g>
</g>
