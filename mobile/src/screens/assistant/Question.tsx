import Text from '@/components/Text'
import Bubble from '@/screens/assistant/Bubble'

interface QuestionProps {
  text: string
}

const Question = ({ text }: QuestionProps) => (
  <Bubble sender="user">
    <Text selectable color="background">
      {text}
    </Text>
  </Bubble>
)

export default Question
