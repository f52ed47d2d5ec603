<g>
  <include part="table"/>
  <include part="utensil"/>
  <include part="plate" main="{vessel}"/>
  <first>
    <g if-has="grain">
      <include part="grain-bed" main="{grain}" transform="translate(-36 -26) scale(.72)"/>
      <include part="fried-heap" transform="translate(28 22) scale(.86)"/>
    </g>
    <g>
      <row of="flatbread" limit="1" line="-84 -40 -40 -80" count="2" scale="1.9" angle="-40"/>
      <include part="fried-heap"/>
    </g>
  </first>
</g>
