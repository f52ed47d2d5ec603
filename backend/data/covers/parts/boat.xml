<!-- A halved long vegetable. Colours: main, skin. -->
<g>
  <ellipse cx="4" cy="5" rx="52" ry="100" fill="#2b2118" fill-opacity=".17"/>
  <ellipse rx="51" ry="99" fill="{skin}"/>
  <ellipse rx="44" ry="91" fill="{main}"/>
</g>
