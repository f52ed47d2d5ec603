<!-- Within a radius of 112. Colour: main. -->
<g>
  <first>
    <scatter if-has="noodle" of="noodle" limit="1" coverage="1.9" coat="{main} 100" shadow="none" area="circle 0 0 114"/>
    <scatter shape="noodle" colour="{main}" coverage="1.9" shadow="none" area="circle 0 0 114"/>
  </first>
</g>
