<!-- Radius 35. Colour: main. -->
<g>
  <circle r="35" fill="{main -14}"/>
  <circle cx="-2.5" cy="-3.5" r="30" fill="{main}"/>
  <ellipse cx="-9" cy="-12" rx="15" ry="12" fill="{main +14}"/>
  <scatter shape="speck" colour="{main -20}" count="18" shadow="none" area="circle 0 0 32"/>
</g>
