<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="bowl"/>
  <first>
    <include if-has="grain" part="grain-bed" main="{grain}"/>
    <g if-has="noodle">
      <circle r="116" fill="{noodle -18}"/>
      <include part="noodle-nest" main="{noodle}"/>
    </g>
    <include if-has="mash" part="liquid" main="{mash}"/>
    <g>
      <circle r="118" fill="{sauce +45}"/>
      <scatter of="leaf | piece" limit="1" coverage="1" area="circle 0 0 120"/>
    </g>
  </first>
  <clusters of="vegetable leaf fruit pulse protein cheese dal | piece" radius="116" coverage="1.35"/>
  <scatter if-food="^egg$" shape="fried-egg" colour="#ffffff" count="1" scale="1.25" area="circle 0 0 8"/>
  <scatter unless-food="^egg$" of="citrus" limit="1" count="1" area="circle 0 0 6"/>
  <include part="garnish" transform="scale(.9)"/>
</g>
