<!-- Radius 42. Colour: main. -->
<g>
  <circle cx="2" cy="5" r="43" fill="#3a1d05" fill-opacity=".18"/>
  <ring shape="flake" colour="{main -18}" radius="34" count="15" scale="1.15" shadow="none"/>
  <circle r="38" fill="{main -14}"/>
  <circle cx="-1" cy="-2" r="34" fill="{main}"/>
  <scatter shape="spot" colour="{main -28}" count="8" shadow="none" area="circle 0 0 36"/>
  <scatter of="vegetable leaf pulse herb seed fruit" form="cooked" limit="3" count="13" max-extent="6.5" coat="{main} 18" shadow="none" area="circle 0 0 35"/>
</g>
