<g>
  <first>
    <scatter if-title="balls\b|kofta|kofte|albondiga|polpette|bullar|klopse|urundai|gatte|vada curry|boller|soutzoukakia|bor tenga|dhokar|kadhi pakora" shape="ball" colour="{sauce #a8642c 70}" count="8" scale="1.2" area="circle 0 0 106"/>
    <scatter if-has="flour" unless-title="gravy" unless-has="vegetable leaf pulse protein fruit dal" shape="dollop" colour="{dough}" count="14" scale="1.3" area="circle 0 0 108"/>
    <scatter of="piece pasta noodle" form="cooked" limit="6" coverage=".62" scale="1.1" coat="{sauce} 14" area="circle 0 0 114"/>
  </first>
  <include part="fried-egg"/>
  <scatter if-title="dumpling|chochoyotes|dhokli|dombolo|halushky|sujebi|spinners" unless-title="boller" shape="dollop" colour="{dough +30}" count="5" scale="1.9" area="circle 0 0 100"/>
</g>
