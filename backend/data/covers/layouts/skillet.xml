<g>
  <include part="table"/>
  <include part="pan"/>
  <first>
    <g if-title="shakshuka|purgatory|rancheros|baked eggs|ojja">
      <include part="liquid" main="{sauce}"/>
      <scatter of="piece" form="cooked" coverage=".4" coat="{sauce} 25" area="circle 0 0 114"/>
    </g>
    <g>
      <circle r="114" fill="{sauce -10}"/>
      <scatter of="piece dal pasta snack | bread flatbread egg" form="cooked" limit="6" coverage="1.35" scale="1.2" coat="{sauce} 12" area="circle 0 0 123"/>
    </g>
  </first>
  <scatter of="bread flatbread" limit="1" count="5" area="circle 0 0 116"/>
  <ring if-food="^egg$" unless-title="scramble|bhurji|akuri|menemen|migas|perico|revuelto|strapatsada" shape="fried-egg" colour="#ffffff" radius="60" count="4" scale="1.05"/>
  <include part="garnish"/>
</g>
