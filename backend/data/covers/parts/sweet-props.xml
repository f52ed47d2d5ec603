<g>
  <background>
    <scatter of="fruit | nut chocolate | citrus | dried_fruit oat" limit="2" count="3" scale="1.4" max-extent="25" area="ellipse 162 100 36 50"/>
  </background>
</g>
