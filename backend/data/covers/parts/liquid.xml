<!-- The surface of a soup or sauce in a bowl. Colour: main. -->
<g>
  <circle r="118" fill="{main -11}"/>
  <circle cx="1.5" cy="2.5" r="113" fill="{main}"/>
  <scatter shape="spot" colour="{main +18}" count="14" scale="1.5" shadow="none" area="circle 0 0 110"/>
  <path d="M-96 -30A100 100 0 0 1 -44 -90" stroke="{main +35}" stroke-width="4"/>
</g>
