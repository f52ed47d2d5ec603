<!-- Bread at the lower left of a bowl or pan. -->
<g>
  <first>
    <include if-has="bread" part="bread-slice" transform="translate(-142 98) rotate(50) scale(.52)"/>
    <scatter of="flatbread" count="2" scale="1.6" area="circle -138 92 40"/>
  </first>
</g>
