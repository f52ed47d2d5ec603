<!-- Pieces of the main ingredients on the table, to the right of the dish. -->
<g>
  <background>
    <scatter of="fruit vegetable puree pulse leaf | nut chocolate dried_fruit | citrus oat" limit="2" count="4" scale="1.5" max-extent="25" area="ellipse 158 104 40 50"/>
  </background>
</g>
